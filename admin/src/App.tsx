import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { BrowserRouter } from 'react-router';
import { queryClient } from './api/queryClient';
import { useSession } from './api/session';
import { useLanguage } from './i18n/language';
import { SignInPage } from './pages/SignInPage';
import { Shell } from './shell/Shell';

export const App = (): ReactNode => {
  const { language } = useLanguage();
  const { token } = useSession();
  return (
    <QueryClientProvider client={queryClient}>
      <BrowserRouter key={language} basename={import.meta.env.BASE_URL}>
        {token ? <Shell /> : <SignInPage />}
      </BrowserRouter>
    </QueryClientProvider>
  );
};
