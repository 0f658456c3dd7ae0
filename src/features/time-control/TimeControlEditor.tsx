import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { mapSides, SIDES } from '../../domain/game/side';
import type { TimeControl } from '../../domain/time-control/timeControl';
import { Button } from '../../ui/primitives/Button';
import { Card, ListCard } from '../../ui/primitives/Card';
import { FieldError } from '../../ui/primitives/FieldError';
import { Notice } from '../../ui/primitives/Notice';
import { SwitchRow } from '../../ui/primitives/SwitchRow';
import { TextField } from '../../ui/primitives/TextField';
import { Screen } from '../../ui/screen/Screen';
import { StackHeader } from '../../ui/screen/StackHeader';
import { DiscardChangesSheet } from '../../ui/sheets/DiscardChangesSheet';
import { SPACING } from '../../ui/theme/tokens';
import { DurationSummary } from './DurationSummary';
import { SideCard } from './SideCard';
import { useTimeControlEditor } from './useTimeControlEditor';

export function TimeControlEditor({ control }: { control: TimeControl | undefined }) {
  const { t } = useTranslation();
  const editor = useTimeControlEditor(control);
  const { form, validation, hasSubmitted, updateForm } = editor;
  const sideValues = hasSubmitted ? validation.sideValues : undefined;
  const hasNameError = hasSubmitted && validation.name === undefined;
  const hasSideError = hasSubmitted && validation.sideControls === undefined;

  return (
    <Screen
      header={
        <StackHeader
          title={t(control ? 'editor.editTitle' : 'editor.newTitle')}
          leaveAction="close"
        />
      }
      footer={
        <>
          {editor.hasSaveFailed && <Notice tone="error" title={t('common.saveFailed')} />}
          {(hasNameError || hasSideError) && (
            <FieldError message={t('editor.error.summary')} align="center" />
          )}
          {validation.sideControls && !hasNameError && (
            <DurationSummary sideControls={validation.sideControls} />
          )}
          <Button label={t('common.save')} isBusy={editor.isSaving} onPress={editor.submitForm} />
        </>
      }
    >
      <Card style={styles.nameCard}>
        <TextField
          label={t('editor.name')}
          placeholder={t('editor.namePlaceholder')}
          value={form.name}
          onChangeText={(name) => updateForm({ name })}
          error={hasNameError ? t('editor.error.name') : undefined}
          enterKeyHint="done"
        />
        <SwitchRow
          title={t('editor.sameForBoth')}
          isOn={form.isSameForBoth}
          onChange={(isSameForBoth) =>
            updateForm({ isSameForBoth, sides: mapSides(() => form.sides.white) })
          }
        />
      </Card>
      {form.isSameForBoth ? (
        <SideCard
          input={form.sides.white}
          values={sideValues?.white}
          onChange={(input) => updateForm({ sides: mapSides(() => input) })}
        />
      ) : (
        SIDES.map((side) => (
          <SideCard
            key={side}
            side={side}
            input={form.sides[side]}
            values={sideValues?.[side]}
            onChange={(input) => updateForm({ sides: { ...form.sides, [side]: input } })}
          />
        ))
      )}
      <ListCard>
        <SwitchRow
          title={t('editor.tournamentStart')}
          subtitle={t('editor.tournamentStartHint')}
          isOn={form.isTournamentStart}
          onChange={(isTournamentStart) => updateForm({ isTournamentStart })}
        />
      </ListCard>
      {editor.isConfirmingDiscard && (
        <DiscardChangesSheet onDiscard={editor.closeEditor} onKeepEditing={editor.cancelDiscard} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  nameCard: { gap: SPACING.xs, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
