import {useMemo, type ReactNode} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {Presentation} from './components/Presentation';
import {SaveFailedBanner} from './components/SaveFailedBanner';
import {CrashBoundary} from './containers/CrashBoundary';
import {RecoveryContainer} from './containers/RecoveryContainer';
import {useOpenedStore} from './hooks/useOpenedStore';
import {ServicesContext, useServices} from './hooks/useServices';
import {useAppSelector} from './hooks/useStore';
import {pickLanguage} from './i18n';
import {Navigation} from './navigation/Navigation';
import {DEFAULT_CURRENCY} from './rules/currencies';
import {LoadingScreen} from './screens/LoadingScreen';
import type {Services} from './services';
import type {OpenedStore} from './store/openStore';
import {selectFormat, selectLanguage} from './store/selectors/session';
import {layout} from './styles';
import {createFormat} from './utils/format';

function SaveStatus({saveNow}: Pick<OpenedStore, 'saveNow'>) {
  const failed = useAppSelector(state => state.session.saveFailed);
  return failed ? <SaveFailedBanner onRetry={saveNow} /> : null;
}

function WithUserSettings({children}: {children: ReactNode}) {
  const appearance = useAppSelector(state => state.settings.appearance);
  const language = useAppSelector(selectLanguage);
  const format = useAppSelector(selectFormat);
  return (
    <Presentation appearance={appearance} language={language} format={format}>
      {children}
    </Presentation>
  );
}

function WithDeviceSettings({children}: {children: ReactNode}) {
  const {locale} = useServices();
  const wording = useMemo(() => {
    const region = locale.region();
    const language = pickLanguage('system', region.languageTags);
    return {language, format: createFormat(DEFAULT_CURRENCY, language, region)};
  }, [locale]);
  return (
    <Presentation appearance="system" {...wording}>
      {children}
    </Presentation>
  );
}

function Launch() {
  const {opened, fault, ...retry} = useOpenedStore(useServices());
  return opened ? (
    <Provider store={opened.store}>
      <WithUserSettings>
        <CrashBoundary>
          <Navigation />
        </CrashBoundary>
        <SaveStatus saveNow={opened.saveNow} />
      </WithUserSettings>
    </Provider>
  ) : (
    <WithDeviceSettings>
      {fault ? (
        <RecoveryContainer fault={fault} {...retry} />
      ) : (
        <LoadingScreen />
      )}
    </WithDeviceSettings>
  );
}

export function App({services}: {services: Services}) {
  return (
    <GestureHandlerRootView style={layout.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <Launch />
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
