import {useState} from 'react';
import {Image} from 'react-native';
import {useServices} from '../../hooks/useServices';
import {useAppSelector} from '../../hooks/useStore';
import type {Item} from '../../rules/records';
import {selectCategory} from '../../store/selectors/finances';
import {themedStyles, radius} from '../../styles';
import {IconBadge} from '../base';

/** The item's photo, else its category's icon. */
export function ItemBadge({
  item,
  size = 40,
}: {
  item: Pick<Item, 'photoPath' | 'categoryId'>;
  size?: number;
}) {
  const {files} = useServices();
  const styles = useStyles();
  const category = useAppSelector(state =>
    selectCategory(state, item.categoryId),
  );
  const [unreadable, setUnreadable] = useState<string>();
  const {photoPath} = item;
  if (photoPath && photoPath !== unreadable) {
    return (
      <Image
        aria-hidden
        source={{uri: files.uri('photos', photoPath)}}
        resizeMethod="resize"
        onError={() => setUnreadable(photoPath)}
        style={[styles.photo, {width: size, height: size}]}
      />
    );
  }
  return (
    <IconBadge
      icon={`${category?.icon ?? 'bag-handle'}-outline`}
      tint={category?.tint ?? 'indigo'}
      size={size}
    />
  );
}

const useStyles = themedStyles(({colors}) => ({
  photo: {borderRadius: radius.round, borderWidth: 1, borderColor: colors.rule},
}));
