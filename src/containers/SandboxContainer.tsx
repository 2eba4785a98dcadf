import {useAppSelector} from '../hooks/useStore';
import type {SectionProps} from '../navigation/routes';
import {selectIsPicking, selectShownSet} from '../store/selectors/sandbox';
import {ComparisonContainer} from './ComparisonContainer';
import {SandboxPickerContainer} from './SandboxPickerContainer';

export function SandboxContainer(props: SectionProps<'Sandbox'>) {
  const set = useAppSelector(selectShownSet);
  const picking = useAppSelector(selectIsPicking);
  return set && !picking ? (
    <ComparisonContainer {...props} set={set} />
  ) : (
    <SandboxPickerContainer {...props} canCancel={!!set} />
  );
}
