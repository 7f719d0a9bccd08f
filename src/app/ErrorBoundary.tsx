import { Component, type ReactNode } from 'react';

import { i18n } from '../i18n';
import { Button } from '../shared/components/Button';
import { FullState } from '../shared/components/FullState';
import { Screen } from '../shared/components/Screen';
import { colors } from '../shared/constants/theme';

type Props = { children: ReactNode };
type State = { hasError: boolean };

/** Replaces a screen that failed to render. The runtime lives outside React, so its tasks keep running. */
export class ErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen
        footer={
          <Button
            label={i18n.t('common.crash.action')}
            onPress={() => this.setState({ hasError: false })}
          />
        }
      >
        <FullState
          icon="alert-outline"
          color={colors.danger}
          title={i18n.t('common.crash.title')}
          message={i18n.t('common.crash.message')}
        />
      </Screen>
    );
  }
}
