import type {ReactNode} from 'react';
import {createRoot} from 'react-dom/client';

export function renderRoot(content: ReactNode): void {
  const rootElement = document.getElementById('root');
  if (!rootElement) {
    throw new Error('The page has no #root element.');
  }
  createRoot(rootElement).render(content);
}
