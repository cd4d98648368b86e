import type { ReactNode } from 'react';
import { useMeetingPoints } from '../../../api/trips';
import { Chip } from '../../../components/Chip';
import type { FieldProps } from '../../../components/inputs/Field';
import { TextField } from '../../../components/inputs/TextField';
import { Row, Stack } from '../../../components/Layout';
import type { Binding } from '../../../hooks/useForm';
import { t } from '../../../i18n';

const SUGGESTIONS = 3;

/** Offers the places in this town where the driver has met people before. */
export const MeetingPointField = ({
  placeId,
  ...field
}: FieldProps & Binding<string> & { placeId: string }): ReactNode => {
  const earlier = (useMeetingPoints().data?.points ?? [])
    .filter((point) => point.placeId === placeId && point.text !== field.value)
    .slice(0, SUGGESTIONS);
  return (
    <Stack gap="sm">
      <TextField {...field} placeholder={t('trips.post.meetingPointExample')} />
      {earlier.length > 0 && (
        <Row wrap>
          {earlier.map(({ text }) => (
            <Chip
              key={text}
              icon="time-outline"
              label={text}
              onPress={() => field.onChange(text)}
            />
          ))}
        </Row>
      )}
    </Stack>
  );
};
