import { AppError } from '@/common/AppError';

const USER_MESSAGES = {
  STORE_UNAVAILABLE: 'Store unavailable, try later',
  GRANT_NOT_SAVED:
    "Your purchase went through but couldn't be saved on this device. Check that it has free storage, then tap Restore purchases.",
  PLAN_REQUIRED: 'This tool needs an unlimited plan.',
  PLAN_NOT_VERIFIED: 'Reconnect to the internet so that the store can confirm your plan.',
  EXPORT_NOT_AUTHORIZED: 'Exporting this archive needs a credit or an unlimited plan.',
};

export class PurchaseError extends AppError<keyof typeof USER_MESSAGES> {
  constructor(code: keyof typeof USER_MESSAGES, message: string, cause?: unknown) {
    super({ code, message, userMessage: USER_MESSAGES[code], cause });
  }
}
