import {
  createContext,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {
  OverlaysContext,
  type Overlays,
  type ToastRequest,
} from '../../hooks/useOverlays';
import {layout} from '../../styles';
import {Dialog, type DialogProps} from './Dialog';
import {Toast} from './Toast';

const TOAST_MS = 5000;
const TOAST_WITH_ACTION_MS = 10_000;

interface Showing {
  footerHeight: number;
  topSheet?: string;
  dialog?: DialogProps;
  toast?: ToastRequest;
  closeToast(): void;
  setSheets: Dispatch<SetStateAction<string[]>>;
}

const ShowingContext = createContext<Showing>({
  footerHeight: 0,
  closeToast() {},
  setSheets() {},
});

const FooterHeightContext = createContext<Dispatch<SetStateAction<number>>>(
  () => {},
);

export function useToastsAbove(height: number) {
  const setFooterHeight = useContext(FooterHeightContext);
  // Added and taken away, so that two screens can hand over in either order.
  useEffect(() => {
    setFooterHeight(total => total + height);
    return () => setFooterHeight(total => total - height);
  }, [height, setFooterHeight]);
}

export const useOpenDialog = () => useContext(ShowingContext).dialog;

function Layer({sheet, children}: {sheet?: string; children: ReactNode}) {
  const {topSheet, dialog, toast, closeToast, footerHeight} =
    useContext(ShowingContext);
  const onTop = sheet === topSheet;
  return (
    <>
      <View style={layout.fill} aria-hidden={!onTop || !!dialog}>
        {children}
      </View>
      {onTop && toast && !dialog && (
        <Toast
          {...toast}
          above={sheet ? 0 : footerHeight}
          onClose={closeToast}
        />
      )}
      {onTop && dialog && <Dialog {...dialog} />}
    </>
  );
}

/** A sheet is a window of its own, so toasts and dialogs are drawn inside the topmost one. */
export function SheetLayer({children}: {children: ReactNode}) {
  const id = useId();
  const {setSheets, closeToast} = useContext(ShowingContext);
  useEffect(() => {
    closeToast();
    setSheets(sheets => [...sheets, id]);
    return () => setSheets(sheets => sheets.filter(sheet => sheet !== id));
  }, [id, setSheets, closeToast]);
  return <Layer sheet={id}>{children}</Layer>;
}

export function OverlayProvider({children}: {children: ReactNode}) {
  const [sheets, setSheets] = useState<string[]>([]);
  const [dialog, setDialog] = useState<DialogProps>();
  const [toast, setToast] = useState<ToastRequest>();
  const [footerHeight, setFooterHeight] = useState(0);

  const controls = useMemo<Overlays & Pick<Showing, 'closeToast'>>(
    () => ({
      toast: setToast,
      closeToast: () => setToast(undefined),
      confirm: request =>
        new Promise(resolve =>
          setDialog({
            ...request,
            onAnswer(confirmed) {
              setDialog(undefined);
              resolve(confirmed);
            },
          }),
        ),
    }),
    [],
  );
  const {closeToast} = controls;

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      closeToast,
      toast.action ? TOAST_WITH_ACTION_MS : TOAST_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, closeToast]);

  return (
    <OverlaysContext value={controls}>
      <ShowingContext
        value={{
          topSheet: sheets.at(-1),
          dialog,
          toast,
          closeToast,
          setSheets,
          footerHeight,
        }}>
        <FooterHeightContext value={setFooterHeight}>
          <Layer>{children}</Layer>
        </FooterHeightContext>
      </ShowingContext>
    </OverlaysContext>
  );
}
