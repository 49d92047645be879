import { ActionButton, Body, Callout, Note, Page } from '../../components/common';
import { CertificateCard } from '../../components/profile/CertificateCard';
import { GetDocuments } from '../../components/profile/GetDocuments';
import { ImportedFields } from '../../components/profile/ImportedFields';
import { useCertificates } from '../../hooks/useCertificates';
import { useWords } from '../../hooks/useWords';
import { showToast } from '../../utils/showToast';

export function DocumentImportScreen({ navigation }) {
  const { t } = useWords();
  const { certificates, values, mixesPeople, failure, isReading, add, chooseApplicant } =
    useCertificates();
  // Back to the check if it is below, and otherwise on to it: no certificate answers everything.
  const openCheck = () => navigation.popTo('Eligibility', { steps: 'all' });

  function finish() {
    showToast(t('profile.documents.saved'));
    openCheck();
  }

  return (
    <Page>
      <Body>{t('profile.documents.intro')}</Body>
      <ActionButton
        kind={certificates.length ? 'outlined' : 'filled'}
        icon="document-attach-outline"
        label={t(certificates.length ? 'profile.documents.addAnother' : 'profile.documents.choose')}
        busy={isReading}
        onPress={add}
      />
      <Note>{t('profile.documents.privacy')}</Note>
      {failure && (
        <Callout
          role="alert"
          tone="danger"
          title={t(
            failure === 'encrypted'
              ? 'profile.documents.encrypted'
              : 'profile.documents.unreadable',
          )}
          text={t(`profile.documents.cause.${failure}`)}
        >
          {!certificates.length && (
            <ActionButton
              kind="outlined"
              label={t('profile.documents.enterManually')}
              onPress={openCheck}
            />
          )}
        </Callout>
      )}
      {certificates.map((certificate) => (
        <CertificateCard
          key={certificate.kind}
          certificate={certificate}
          onApplicant={(applicant) => chooseApplicant(certificate.kind, applicant)}
        />
      ))}
      {mixesPeople && (
        <Callout role="alert" tone="warning" text={t('profile.documents.mixesPeople')} />
      )}
      {Object.keys(values).length > 0 && <ImportedFields values={values} onSaved={finish} />}
      <GetDocuments />
    </Page>
  );
}
