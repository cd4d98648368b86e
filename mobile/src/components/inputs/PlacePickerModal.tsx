import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { rememberPlace } from '../../storage/recentPlaces';
import { space } from '../../theme/metrics';
import { Header } from '../Header';
import { Overlay } from '../Overlay';
import { PlaceSearch, type PlaceSearchProps } from './places/PlaceSearch';

interface PlacePickerProps extends PlaceSearchProps {
  title: string;
  onClose(): void;
}

/** Fills the screen, so that suggestions stay in view above the keyboard. Works offline. */
export const PlacePickerModal = ({
  title,
  governorates,
  onChoose,
  onClose,
}: PlacePickerProps): ReactNode => {
  // Android raises no keyboard for a field that takes focus before its modal is shown.
  const [isShown, setShown] = useState(false);
  const choose = (placeId: string): void => {
    rememberPlace(placeId);
    onClose();
    onChoose(placeId);
  };

  return (
    <Overlay label={title} onShow={() => setShown(true)} onClose={onClose}>
      <Header title={title} onBack={onClose} />
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {isShown && <PlaceSearch governorates={governorates} onChoose={choose} />}
      </KeyboardAvoidingView>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  body: { flex: 1, gap: space.sm, paddingHorizontal: space.gutter },
});
