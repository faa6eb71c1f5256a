import type { ReactElement } from 'react';
import { Notice } from './Notice';

/** An error that belongs to no single field. */
export function FormError({ message }: { message: string | null }): ReactElement | null {
  return message ? <Notice icon="alert-circle" tone="danger" message={message} /> : null;
}
