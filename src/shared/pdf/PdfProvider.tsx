import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { PdfClient } from '../../pdf/PdfClient';
import { useAdapters } from '../hooks/useAdapters';
import { PdfClientContext } from './usePdfClient';

/** Provides the PDF client, and mounts the hidden WebView from the first request that needs it. */
export function PdfProvider({ children }: { children: ReactNode }): ReactNode {
  const { fileStorage, pdfHost: PdfHost } = useAdapters();
  const [client] = useState(() => new PdfClient(fileStorage));
  const connection = useSyncExternalStore(client.subscribeToConnection, client.getConnection);

  useEffect(() => {
    client.setIsEnabled(true);
    return () => client.setIsEnabled(false);
  }, [client]);

  return (
    <PdfClientContext value={client}>
      {connection && <PdfHost key={connection.id} listener={connection} />}
      {children}
    </PdfClientContext>
  );
}
