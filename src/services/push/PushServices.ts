export interface PushServices {
  /** Dismisses the delivered notifications and deletes the cursor. Sign-out calls it. It never rejects. */
  clearNotifications: () => Promise<void>;
}
