import type { ReactNode } from 'react';
import { t } from '../../../i18n';
import { Chip } from '../../Chip';
import { IconButton } from '../../IconButton';
import { Row } from '../../Layout';

interface PhotoActionsProps {
  fileUrls: string[];
  selected: string;
  hasCover?: boolean;
  onChange(fileUrls: string[]): void;
}

/** Buttons in place of dragging, which is hard on a small screen and with a screen reader. */
export const PhotoActions = ({
  fileUrls,
  selected,
  hasCover,
  onChange,
}: PhotoActionsProps): ReactNode => {
  const place = fileUrls.indexOf(selected);
  const others = fileUrls.filter((fileUrl) => fileUrl !== selected);
  const moveTo = (index: number): void =>
    onChange([...others.slice(0, index), selected, ...others.slice(index)]);

  return (
    <Row wrap>
      {hasCover && others.length > 0 && (
        <>
          <IconButton
            icon="arrow-back"
            label={t('common.photo.earlier')}
            disabled={place === 0}
            onPress={() => moveTo(place - 1)}
          />
          <IconButton
            icon="arrow-forward"
            label={t('common.photo.later')}
            disabled={place === others.length}
            onPress={() => moveTo(place + 1)}
          />
        </>
      )}
      <IconButton
        icon="trash-outline"
        tone="danger"
        label={t('common.photo.remove')}
        onPress={() => onChange(others)}
      />
      {hasCover && place > 0 && (
        <Chip icon="star-outline" label={t('common.photo.makeCover')} onPress={() => moveTo(0)} />
      )}
    </Row>
  );
};
