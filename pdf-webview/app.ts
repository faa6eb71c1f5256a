import type { FileMethods, PdfMethods } from '../src/pdf/protocol';
import { RpcChannel, type Handlers } from '../src/pdf/RpcChannel';
import './window';

let channel: RpcChannel<FileMethods, PdfMethods>;

export function serveAppRequests(handlers: Handlers<PdfMethods>): void {
  channel = new RpcChannel((message) => window.ReactNativeWebView.postMessage(message), handlers);
  window.receiveAppMessage = (message) => channel.receive(message);
}

export function callApp<Method extends keyof FileMethods>(
  method: Method,
  params: FileMethods[Method]['params'],
): Promise<FileMethods[Method]['result']> {
  return channel.call(method, params);
}
