import { startDevBackend } from './stack/devBackend';
import { runDevelopment } from './stack/runDevelopment';

void runDevelopment(startDevBackend);
