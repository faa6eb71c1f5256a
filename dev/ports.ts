/** The ports of `npm run dev`. */
export const DEV_PORTS = {
  server: 4000,
  printService: 4010,
  mailbox: 4020,
  smtp: 4025,
  metro: 8081,
  preview: 8082,
} as const;

/** All interfaces by default, because a phone connects over the local network. */
export const DEV_HOST = process.env.HOST ?? '0.0.0.0';
