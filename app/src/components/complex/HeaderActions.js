import { useShareComplex } from '../../hooks/useShareComplex';
import { useWords } from '../../hooks/useWords';
import { IconButton, Row } from '../common';
import { StarButton } from './StarButton';

export function HeaderActions({ complex }) {
  const { t } = useWords();
  const share = useShareComplex();
  return (
    <Row $gap="none">
      <IconButton
        icon="share-outline"
        label={t('complex.share', { name: complex.name })}
        onPress={() => share(complex)}
      />
      <StarButton complex={complex} />
    </Row>
  );
}
