import type {ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, useColorScheme, useWindowDimensions} from 'react-native';
import {FormatContext} from '../hooks/useFormat';
import {i18nFor, type Language} from '../i18n';
import type {Settings} from '../rules/records';
import {DisplayContext, displayOf, ThemeContext, themes} from '../styles';
import type {Format} from '../utils/format';
import {OverlayProvider} from './base';

interface PresentationProps {
  appearance: Settings['appearance'];
  language: Language;
  format: Format;
  children: ReactNode;
}

/** All that a screen needs in order to draw. It needs no store, so recovery can use it too. */
export function Presentation({
  appearance,
  language,
  format,
  children,
}: PresentationProps) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const {width, fontScale} = useWindowDimensions();
  const display = displayOf(width, fontScale);
  return (
    <I18nextProvider i18n={i18nFor(language)}>
      <ThemeContext
        value={themes[appearance === 'system' ? system : appearance]}>
        <FormatContext value={format}>
          <StatusBar barStyle="light-content" />
          <DisplayContext value={display}>
            <OverlayProvider>{children}</OverlayProvider>
          </DisplayContext>
        </FormatContext>
      </ThemeContext>
    </I18nextProvider>
  );
}
