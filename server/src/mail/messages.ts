import type { CodePurpose } from '../database/accountTypes.js';
import type { Role } from '../schemas/members.js';
import type { Mail } from './mailer.js';

const codeWording: Record<CodePurpose, { subject: string; action: string }> = {
  emailConfirmation: { subject: 'Confirm your e-mail address for Spikebook', action: 'confirm your address' },
  passwordReset: { subject: 'Reset your Spikebook password', action: 'choose a new password' },
};

export function buildCodeMail(to: string, purpose: CodePurpose, code: string, lifetimeMinutes: number): Mail {
  const { subject, action } = codeWording[purpose];
  const paragraphs = [
    `Enter this code in Spikebook to ${action}:`,
    code,
    `It works once, for the next ${lifetimeMinutes} minutes. If you did not ask for it, you can ignore this message.`,
  ];
  return { to, subject, text: paragraphs.join('\n\n') };
}

interface InvitationDetails {
  to: string;
  ownerName: string;
  productionTitle: string;
  role: Role;
}

export function buildInvitationMail({ to, ownerName, productionTitle, role }: InvitationDetails): Mail {
  const permissions =
    role === 'viewer'
      ? 'As a viewer, you can read and print its charts, cues and score.'
      : 'As an editor, you can work on its charts, cues and score.';
  const paragraphs = [
    `${ownerName} has invited you to "${productionTitle}" in Spikebook. ${permissions}`,
    `Open the app and sign in as ${to}, or create an account with that address. ` +
      'Once the address is confirmed, the invitation appears on your Productions list.',
  ];
  return { to, subject: `${ownerName} invited you to "${productionTitle}"`, text: paragraphs.join('\n\n') };
}
