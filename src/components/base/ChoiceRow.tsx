import {useState} from 'react';
import {type Choice, ChoiceSheet} from './ChoiceSheet';
import {type ListRowProps, ListRow} from './ListGroup';

type ChoiceRowProps<Value> = Choice<Value> &
  Pick<ListRowProps, 'label' | 'icon' | 'tint'>;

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
        <ChoiceSheet
          title={row.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
