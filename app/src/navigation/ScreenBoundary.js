import { Component } from 'react';
import { useDispatch } from 'react-redux';
import { ActionButton, EmptyState, Page } from '../components/common';
import { useWords } from '../hooks/useWords';
import { reportFault } from '../store/faultsSlice';

// React has no hook for this.
class Catcher extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError = () => ({ hasFailed: true });

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    const { children, renderFailure } = this.props;
    const retry = () => this.setState({ hasFailed: false });
    return this.state.hasFailed ? renderFailure(retry) : children;
  }
}

function ScreenBoundary({ navigation, children }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const renderFailure = (retry) => (
    <Page>
      <EmptyState
        icon="bug-outline"
        title={t('common.screenFailed')}
        text={t('common.screenFailedHelp')}
      >
        <ActionButton label={t('common.retry')} onPress={retry} />
        {navigation.canGoBack() && (
          <ActionButton kind="outlined" label={t('common.back')} onPress={navigation.goBack} />
        )}
      </EmptyState>
    </Page>
  );
  return (
    <Catcher renderFailure={renderFailure} onError={(error) => dispatch(reportFault(error))}>
      {children}
    </Catcher>
  );
}

/** A navigator's `screenLayout`: a screen that throws leaves the tabs and the alerts running. */
export const withBoundary = ({ navigation, children }) => (
  <ScreenBoundary navigation={navigation}>{children}</ScreenBoundary>
);
