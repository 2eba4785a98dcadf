import {useState} from 'react';
import {View} from 'react-native';
import {Icon, ListGroup, ListRow, Sheet, type ListRowProps} from '../base';

interface ChoiceRowProps<Value> extends Pick<
  ListRowProps,
  'label' | 'icon' | 'tint'
> {
  options: readonly {value: Value; label: string; detail?: string}[];
  value: Value;
  onChange(value: Value): void;
}

/** A row that shows the current choice and opens the others in a sheet. */
export function ChoiceRow<Value extends string>({
  options,
  value,
  onChange,
  ...row
}: ChoiceRowProps<Value>) {
  const [open, setOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  return (
    <>
      <ListRow {...row} value={chosen?.label} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={row.label} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={row.label}>
            <ListGroup>
              {options.map(option => (
                <ListRow
                  key={option.value}
                  role="radio"
                  aria-checked={option === chosen}
                  label={option.label}
                  value={option.detail}
                  trailing={
                    <Icon
                      name={
                        option === chosen
                          ? 'radio-button-on'
                          : 'radio-button-off'
                      }
                      size={22}
                      color={option === chosen ? 'link' : 'secondary'}
                    />
                  }
                  onPress={() => {
                    setOpen(false);
                    onChange(option.value);
                  }}
                />
              ))}
            </ListGroup>
          </View>
        </Sheet>
      )}
    </>
  );
}
