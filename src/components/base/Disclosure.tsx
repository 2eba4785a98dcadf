import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {layout, space} from '../../styles';
import {Stack} from './Flex';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface DisclosureProps {
  label: string;
  children: ReactNode;
  /** Opens it, as when a field inside is filled in or has an error. */
  reveal?: boolean;
}

export function Disclosure({label, children, reveal = false}: DisclosureProps) {
  const [open, setOpen] = useState(reveal);
  const [revealed, setRevealed] = useState(reveal);
  if (reveal !== revealed) {
    setRevealed(reveal);
    setOpen(open || reveal);
  }
  return (
    <Stack gap="md">
      <Touchable
        label={label}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.toggle}>
        <Text variant="small" color="secondary" style={layout.fill}>
          {label}
        </Text>
        <Icon
          name={open ? 'chevron-up' : 'chevron-down'}
          size={16}
          color="secondary"
        />
      </Touchable>
      {open && children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginVertical: -6,
  },
});
