import { formatWhen } from '@bilty/domain/days.js';
import { formatOdometer, formatStamp } from '@bilty/domain/job-documents.js';
import { DAMAGE_KINDS, FUEL_LEVELS } from '@bilty/domain/statuses.js';
import { Card, Facts, Pill, Row } from '../../components';
import { LockedPaper } from '../../components/LockedPaper';
import { useNow } from '../../services/reads';
import styles from '../../styles/SignatureSheetStyles';
import { PhotoGrid } from './CarPhotos';
import { StoredPicture } from './StoredPicture';

export function SignedCarReport({ report }) {
  const now = useNow();
  const damaged = report.damages.filter(({ kind, note }) => kind !== 'none' || note);
  return (
    <LockedPaper
      resource="carReports"
      record={report}
      title="Car condition report"
      why="Signed. It cannot be changed."
    >
      <Card>
        <Facts
          items={[
            ['Make and model', report.make],
            ['Registration number', report.regNo],
            ['Odometer', formatOdometer(report)],
            ['Fuel', FUEL_LEVELS[report.fuel]],
            ['Inspected', formatWhen(report.at, now)],
            ['Location stamp', formatStamp(report)],
            ['Damage', damaged.length === 0 && 'None noted'],
          ]}
        />
      </Card>
      {damaged.length > 0 && (
        <Card rows title="Damage">
          {damaged.map(({ panel, kind, note }, index) => (
            <Row
              key={index}
              title={panel}
              subtitle={note}
              trailing={<Pill label={DAMAGE_KINDS[kind]} tone="amber" />}
            />
          ))}
        </Card>
      )}
      {report.photoKeys.length > 0 && (
        <Card title="Photos">
          <PhotoGrid keys={report.photoKeys} />
        </Card>
      )}
      <Card title={report.signedBy ? `Signed by ${report.signedBy}` : 'Signature'}>
        <StoredPicture
          mediaKey={report.signatureKey}
          label="Signature"
          resizeMode="contain"
          style={styles.signature}
        />
      </Card>
    </LockedPaper>
  );
}
