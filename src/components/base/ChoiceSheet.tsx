import {View} from 'react-native';
import {Icon, type IconName} from './Icon';
import {ListGroup, ListRow} from './ListGroup';
import {Sheet} from './Sheet';

export interface Choice<Value> {
  options: readonly {
    value: Value;
    label: string;
    detail?: string;
    icon?: IconName;
  }[];
  value: Value;
  onChange(value: Value): void;
}

export function ChoiceSheet<Value extends string>({
  title,
  options,
  value,
  onChange,
  onClose,
}: Choice<Value> & {title: string; onClose(): void}) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        <ListGroup>
          {options.map(option => {
            const chosen = option.value === value;
            return (
              <ListRow
                key={option.value}
                role="radio"
                aria-checked={chosen}
                icon={option.icon}
                label={option.label}
                value={option.detail}
                trailing={
                  <Icon
                    name={chosen ? 'radio-button-on' : 'radio-button-off'}
                    size={22}
                    color={chosen ? 'link' : 'secondary'}
                  />
                }
                onPress={() => {
                  onClose();
                  onChange(option.value);
                }}
              />
            );
          })}
        </ListGroup>
      </View>
    </Sheet>
  );
}
