import {useMemo, useState} from 'react';
import {useAppDispatch, useAppSelector} from '../hooks/useStore';
import type {StackProps} from '../navigation/routes';
import {paidInFull} from '../rules/cost/payment';
import {simulatePurchase} from '../rules/cost/simulation';
import {missingSubstitutes} from '../rules/profile';
import type {Substitute} from '../rules/records';
import {SubstitutesScreen} from '../screens/SubstitutesScreen';
import {newId} from '../store/newId';
import {selectFinances} from '../store/selectors/finances';
import {substituteSaved} from '../store/slices/substitutes';
import {SubstituteEditor} from './SubstituteEditor';

export function SubstitutesContainer({navigation}: StackProps<'Substitutes'>) {
  const dispatch = useAppDispatch();
  const finances = useAppSelector(selectFinances);
  const example = useMemo(
    () =>
      simulatePurchase(
        paidInFull({price: finances.profile.largeThreshold}, finances.today),
        finances,
      ),
    [finances],
  );
  const [editor, setEditor] = useState<{substitute?: Substitute}>();
  return (
    <>
      <SubstitutesScreen
        example={example}
        missingDefaults={missingSubstitutes(
          finances.substitutes,
          finances.profile.currency,
        )}
        onEdit={substitute => setEditor({substitute})}
        // A renamed default still holds the original id.
        onAddBack={substitute =>
          dispatch(substituteSaved({...substitute, id: newId()}))
        }
        onBack={navigation.goBack}
      />
      {editor && (
        <SubstituteEditor {...editor} onClose={() => setEditor(undefined)} />
      )}
    </>
  );
}
