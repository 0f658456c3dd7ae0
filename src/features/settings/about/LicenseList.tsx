import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../ui/primitives/AppText';
import { ListCard } from '../../../ui/primitives/Card';
import { LeftToRight } from '../../../ui/primitives/LeftToRight';
import { ListRow } from '../../../ui/primitives/ListRow';
import { Sheet } from '../../../ui/sheets/Sheet';
import { getLicenseText, type LicenseEntry, type LicenseGroup, loadLicenses } from './loadLicenses';

export function LicenseList({ group }: { group: LicenseGroup }) {
  const { t } = useTranslation();
  const [openEntry, setOpenEntry] = useState<LicenseEntry | null>(null);
  return (
    <>
      <AppText role="heading" variant="title">
        {t(`about.${group}`)}
      </AppText>
      <ListCard>
        {loadLicenses()[group].map((entry) => (
          <ListRow
            key={entry.name}
            title={entry.name}
            titleVariant="label"
            value={entry.license}
            onPress={() => setOpenEntry(entry)}
          />
        ))}
      </ListCard>
      {openEntry && (
        <Sheet title={openEntry.name} onClose={() => setOpenEntry(null)}>
          <LeftToRight>
            <AppText variant="caption">{getLicenseText(openEntry)}</AppText>
          </LeftToRight>
        </Sheet>
      )}
    </>
  );
}
