import type { ReactNode } from 'react';
import { Header } from '../../components/Header';

export const HomeHeader = ({ title }: { title: string }): ReactNode => <Header title={title} />;
