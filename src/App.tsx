import {useEffect, useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {Presentation} from './components/Presentation';
import {ServicesContext} from './hooks/useServices';
import {useAppSelector} from './hooks/useStore';
import {Navigation} from './navigation/Navigation';
import type {Services} from './services';
import {openStore, type OpenedStore} from './store/openStore';
import {selectFormat, selectLanguage} from './store/selectors/session';
import {layout} from './styles';

function LoadedApp() {
  const appearance = useAppSelector(state => state.settings.appearance);
  const language = useAppSelector(selectLanguage);
  const format = useAppSelector(selectFormat);
  return (
    <Presentation appearance={appearance} language={language} format={format}>
      <Navigation />
    </Presentation>
  );
}

export function App({services}: {services: Services}) {
  const [opened, setOpened] = useState<OpenedStore>();
  useEffect(() => {
    const opening = openStore(services);
    opening.then(setOpened);
    return () => {
      opening.then(({close}) => close());
    };
  }, [services]);
  return (
    <GestureHandlerRootView style={layout.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          {opened && (
            <Provider store={opened.store}>
              <LoadedApp />
            </Provider>
          )}
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
