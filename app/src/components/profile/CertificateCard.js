import { useWords } from '../../hooks/useWords';
import { Callout } from '../common';
import { ChoiceField } from './ChoiceField';

/** A certificate that was read. A 등본 lists a household, so it asks which member the user is. */
export function CertificateCard({
  certificate: { kind, people, applicant, caveats },
  onApplicant,
}) {
  const { t } = useWords();
  const options = people.map(({ name, values }, index) => ({
    value: String(index),
    label: [`${index + 1}.`, name, values.birthDate && `(${values.birthDate})`]
      .filter(Boolean)
      .join(' '),
  }));
  return (
    <Callout
      tone="success"
      title={t(`profile.documents.read.${kind}`)}
      text={caveats.map((caveat) => t(`profile.documents.caveat.${caveat}`)).join(' ')}
    >
      {people.length > 1 && (
        <ChoiceField
          label={t('profile.documents.whichOne')}
          options={options}
          value={applicant?.toString()}
          onChange={(chosen) => onApplicant(chosen && Number(chosen))}
        />
      )}
    </Callout>
  );
}
