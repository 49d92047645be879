import { deferCode, useLaterCode } from '../../hooks/useLaterCode';
import { useWords } from '../../hooks/useWords';
import { ActionButton } from './ActionButton';
import { EmptyState } from './EmptyState';
import { Page } from './Page';

function Awaited({ retry }) {
  const { t } = useWords();
  return (
    <Page>
      {retry ? (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('common.screenMissing')}
          text={t('common.screenMissingHelp')}
        >
          <ActionButton label={t('common.retry')} onPress={retry} />
        </EmptyState>
      ) : (
        <EmptyState busy title={t('common.loading')} />
      )}
    </Page>
  );
}

/**
 * For the web: stands in for a module of components that is fetched after the calendar. React's
 * `lazy` would show its fallback for a moment even when the module is already here.
 */
export function deferComponents(importModule) {
  const part = deferCode(importModule);
  const standInFor = (name) =>
    function Deferred(props) {
      const { module, retry } = useLaterCode(part);
      const Component = module?.[name];
      return Component ? <Component {...props} /> : <Awaited retry={retry} />;
    };
  return new Proxy({}, { get: (standIns, name) => (standIns[name] ??= standInFor(name)) });
}
