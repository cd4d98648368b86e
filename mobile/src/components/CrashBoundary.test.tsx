import { fireEvent, render, screen } from '@testing-library/react-native';
import { queryClient } from '../api/queryClient';
import { t } from '../i18n';
import { CrashBoundary } from './CrashBoundary';
import { Text } from './Text';

jest.mock('./Icon', () => ({ Icon: () => null }));

const Fragile = () => {
  if (queryClient.getQueryData(['saved'])) throw new Error('An answer of an older shape');
  return <Text>Drawn</Text>;
};

test('a screen that a saved answer breaks offers a way back, and works on a retry', () => {
  jest.spyOn(console, 'error').mockImplementation();
  queryClient.setQueryData(['saved'], {});
  const onBack = jest.fn();
  render(
    <CrashBoundary onBack={onBack}>
      <Fragile />
    </CrashBoundary>,
  );

  fireEvent.press(screen.getByText(t('common.back')));
  expect(onBack).toHaveBeenCalled();

  fireEvent.press(screen.getByText(t('common.retry')));
  expect(screen.getByText('Drawn')).toBeTruthy();
});
