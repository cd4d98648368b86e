import { ApiError } from '@intercity/api-client';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { queryClient } from '../api/queryClient';
import { appText } from '../i18n';
import { RejectionForm } from './RejectionForm';

function showForm(onSubmit = jest.fn()) {
  render(
    <QueryClientProvider client={queryClient}>
      <RejectionForm label="Reject" readyReasons={['blurry', 'expired']} onSubmit={onSubmit} />
    </QueryClientProvider>,
  );
  return { onSubmit, button: screen.getByRole('button') };
}

test('a number key chooses a ready reason, which is sent as its code', async () => {
  const { onSubmit, button } = showForm();
  await userEvent.click(button);
  expect(screen.getByRole('alert').textContent).toBe(appText('errors.REQUIRED'));
  await userEvent.keyboard('2');
  await userEvent.click(button);
  expect(onSubmit.mock.calls).toEqual([['expired']]);
});

test("the operator's own words may hold digits, and survive a failure", async () => {
  const { onSubmit, button } = showForm(jest.fn().mockRejectedValueOnce(new ApiError(503)));
  await userEvent.keyboard('3');
  await userEvent.keyboard('Page 2');
  await userEvent.click(button);
  await screen.findByText(appText('errors.INTERNAL_ERROR'));
  await userEvent.click(button);
  expect(onSubmit.mock.calls).toEqual([['Page 2'], ['Page 2']]);
});

test('nothing can be sent offline, and the form says why', () => {
  const { button } = showForm();
  act(() => onlineManager.setOnline(false));
  expect(button.disabled).toBe(true);
  screen.getByText(appText('common.offline.needed'));
  act(() => onlineManager.setOnline(true));
  expect(button.disabled).toBe(false);
});
