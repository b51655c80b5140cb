import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Header } from '@/components/Header';
import { ScreenBody } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { useImportFlow, useImportState } from '@/hooks/useImportFlow';
import type { TablePlan } from '@/services/transfer';
import { space } from '@/theme';
import { countOf } from '@/utils/time/format';
import { ActionBar } from '../components/ActionBar';
import { ColumnRow } from '../components/ColumnRow';
import { DateOrderChoice } from '../components/DateOrderChoice';

const ROLES = [
  { role: 'date', title: 'Date', isOptional: false },
  { role: 'time', title: 'Time', isOptional: true },
  { role: 'mood', title: 'Mood', isOptional: false },
  { role: 'tags', title: 'Tags', isOptional: true },
  { role: 'note', title: 'Note', isOptional: true },
] as const;

interface Props {
  table: TablePlan;
  onBack: () => void;
}

export function ColumnsStep({ table, onBack }: Props): ReactNode {
  const { chooseColumns, readTable } = useImportFlow();
  const choices = useImportState(state => state.tableChoices);
  const roles = table.columns.length > 0 ? ROLES : [];
  const question = table.orderQuestion(choices.date);
  const unchosen = roles.find(
    ({ role, isOptional }) => !isOptional && choices[role] === undefined,
  );
  const unanswered =
    question && !choices.order ? 'Choose which day is meant' : null;

  return (
    <>
      <Header
        title={`From ${table.appName}`}
        subtitle={countOf(table.rowCount, 'row')}
        onBack={onBack}
      />
      <ScreenBody>
        {roles.length > 0 && (
          <>
            <SectionLabel>Which column holds what?</SectionLabel>
            <Card style={styles.columns}>
              {roles.map(({ role, ...row }) => (
                <ColumnRow
                  key={role}
                  {...row}
                  columns={table.columns}
                  value={choices[role]}
                  onChange={column =>
                    chooseColumns({ ...choices, [role]: column })
                  }
                />
              ))}
            </Card>
          </>
        )}
        {question && (
          <DateOrderChoice
            question={question}
            value={choices.order}
            onChange={order => chooseColumns({ ...choices, order })}
          />
        )}
      </ScreenBody>
      <ActionBar
        label="Continue"
        missing={unchosen ? `Choose the ${unchosen.role} column` : unanswered}
        onPress={readTable}
      />
    </>
  );
}

const styles = StyleSheet.create({
  columns: { gap: space.sm, paddingVertical: space.md },
});
