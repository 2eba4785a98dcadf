import type {ParseKeys} from 'i18next';
import {useTranslation} from 'react-i18next';
import {Text as NativeText, StyleSheet} from 'react-native';
import {fonts} from '../../styles';
import {Text, type TextProps} from './Text';

export interface RichMessage {
  /** A translation that marks its stress with <b></b>. */
  i18nKey: ParseKeys;
  values?: Record<string, string | number>;
}

// Stands in for "<" inside values, so that a user's own text is never read as a tag.
const SHIELD = '\uffff';

export function RichText({
  i18nKey,
  values = {},
  ...props
}: RichMessage & TextProps) {
  const {t} = useTranslation();
  const shielded = Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      typeof value === 'string' ? value.replaceAll('<', SHIELD) : value,
    ]),
  );
  const translate = t as (key: string, options: object) => string;
  const parts = translate(i18nKey, shielded)
    .split(/<\/?b>/)
    .map(part => part.replaceAll(SHIELD, '<'));
  return (
    <Text {...props}>
      {parts.map((part, index) =>
        index % 2 ? (
          <NativeText key={index} style={styles.stress}>
            {part}
          </NativeText>
        ) : (
          part
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({stress: {fontFamily: fonts.semibold}});
