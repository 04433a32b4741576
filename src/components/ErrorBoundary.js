import alertCircle from '@iconify-icons/mdi/alert-circle-outline';
import { Component, Suspense } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../styles/theme';
import { reloadWindow } from '../utils/browserWindow';
import { EmptyState, Loading } from './EmptyState';

function Page({ children }) {
  return <View style={useStyles().page}>{children}</View>;
}

/** Covers a screen whose code is still loading, failed to load, or crashed. */
export class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  retry = () => {
    reloadWindow();
    this.setState({ hasFailed: false });
  };

  render() {
    if (!this.state.hasFailed) {
      return (
        <Suspense
          fallback={
            <Page>
              <Loading />
            </Page>
          }
        >
          {this.props.children}
        </Suspense>
      );
    }
    return (
      <Page>
        <EmptyState
          role="alert"
          icon={alertCircle}
          title="This screen didn't open"
          hint="Check your connection and try again."
          action={{ label: 'Try again', onPress: this.retry }}
        />
      </Page>
    );
  }
}

const useStyles = makeStyles((colors) => ({ page: { flex: 1, backgroundColor: colors.page } }));
