import {radius, space, themedStyles} from '../../styles';
import {Stack} from './Flex';
import {Text} from './Text';

export interface WorkingStep {
  label: string;
  /** The sum in the user's own numbers. */
  sum: string;
}

export function Working({steps}: {steps: readonly WorkingStep[]}) {
  return (
    <Stack style={useStyles().box}>
      {steps.map(({label, sum}, index) => (
        <Stack key={index} gap="none">
          <Text variant="caption" color="secondary">
            {label}
          </Text>
          <Text variant="small" weight="medium">
            {sum}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
}

const useStyles = themedStyles(({colors}) => ({
  box: {
    padding: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.page,
  },
}));
