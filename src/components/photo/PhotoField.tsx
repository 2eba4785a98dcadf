import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {ChangeItemValues} from '../../hooks/useItemForm';
import type {PickProblem} from '../../hooks/usePhotoPicker';
import {layout, radius, space, themedStyles} from '../../styles';
import {Button, Field, Icon, IconButton, Row, Text, Touchable} from '../base';
import {PickProblemNotice} from './PickProblemNotice';
import {Picture} from './Picture';

const THUMBNAIL = {width: 64, height: 64};

interface PhotoFieldProps {
  uri?: string;
  problem?: PickProblem;
  onPick(): void;
  onChange: ChangeItemValues;
  onOpenSettings(): void;
}

export const PhotoField = memo(function ItemPhoto({
  uri,
  problem,
  onPick,
  onChange,
  onOpenSettings,
}: PhotoFieldProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Field optional label={t('photo.label')}>
      {/* Above the button, since below it is past the end of the page. */}
      {problem && (
        <PickProblemNotice
          problem={problem}
          deniedMessage={t('photo.denied')}
          onOpenSettings={onOpenSettings}
        />
      )}
      {uri ? (
        <Row gap="md" style={[styles.box, styles.filled]}>
          <Picture uri={uri} fit="cover" size={THUMBNAIL} />
          <Row fill>
            <Button
              variant="link"
              label={t('photo.replace')}
              onPress={onPick}
            />
          </Row>
          <IconButton
            icon="trash-outline"
            size={20}
            color="secondary"
            label={t('photo.remove')}
            onPress={() =>
              onChange({photoPath: undefined, pickedUri: undefined})
            }
          />
        </Row>
      ) : (
        <Touchable
          label={t('photo.add')}
          onPress={() => onPick()}
          style={[styles.box, styles.empty]}>
          <Icon name="image-outline" color="link" />
          <Text
            variant="label"
            weight="medium"
            color="link"
            style={layout.shrink}>
            {t('photo.add')}
          </Text>
        </Touchable>
      )}
    </Field>
  );
});

const useStyles = themedStyles(({colors}) => ({
  box: {padding: space.sm, borderRadius: radius.field, borderWidth: 1},
  filled: {borderColor: colors.rule, backgroundColor: colors.card},
  empty: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 52,
    borderStyle: 'dashed',
    borderColor: colors.chartNeutral,
  },
}));
