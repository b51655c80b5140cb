import type { ReactNode } from 'react';
import { InfoRow, RowGroup } from '@/components/Rows';
import { PRIVACY_POLICY_URL } from '@/config/buildSettings';
import { PolicyLink } from './PolicyLink';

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
        title="Entries leave only when you export, share or back them up."
      />
      <InfoRow
        icon="shield-check-outline"
        title="Diagnostics never hold your words, feelings or identity."
      />
      <InfoRow
        icon="delete-outline"
        title="What you delete is wiped from the journal’s file."
      />
      {PRIVACY_POLICY_URL ? <PolicyLink url={PRIVACY_POLICY_URL} /> : null}
    </RowGroup>
  );
}
