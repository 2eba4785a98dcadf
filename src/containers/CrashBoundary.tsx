import {Component, type ReactNode} from 'react';
import {useBackUp} from '../hooks/useBackUp';
import {CrashScreen} from '../screens/CrashScreen';

// A backup is on offer because a fault that returns at every launch would otherwise lock the data in.
function Crash({onReturn}: {onReturn(): void}) {
  return <CrashScreen backUp={useBackUp()} onReturn={onReturn} />;
}

/** Catches a rendering error. Going back mounts the screens afresh, on the same store. */
export class CrashBoundary extends Component<{children: ReactNode}> {
  override state = {crashed: false};

  static getDerivedStateFromError() {
    return {crashed: true};
  }

  override render() {
    return this.state.crashed ? (
      <Crash onReturn={() => this.setState({crashed: false})} />
    ) : (
      this.props.children
    );
  }
}
