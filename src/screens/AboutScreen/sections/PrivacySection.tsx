import type { ReactNode } from 'react';
import { InfoRow, RowGroup } from '@/components/Rows';

export function PrivacySection(): ReactNode {
  return (
    <RowGroup title="Privacy">
      <InfoRow
        icon="cellphone-lock"
        title="Your journal is stored on this device."
      />
      <InfoRow
        icon="account-off-outline"
        title="There is no account, advertising or tracking."
      />
      <InfoRow
        icon="cloud-lock-outline"
        title="Entries leave only by your own export or backup."
      />
      <InfoRow
        icon="shield-check-outline"
        title="Diagnostics never hold your words, feelings or identity."
      />
      <InfoRow
        icon="delete-outline"
        title="What you delete is wiped from the journal’s file."
      />
    </RowGroup>
  );
}
