import {useCallback, useState} from 'react';
import {Keyboard} from 'react-native';
import {useServices} from './useServices';

export type PickProblem = 'denied' | 'failed';

export function usePhotoPicker(onPicked: (uri: string) => void) {
  const {photoLibrary} = useServices();
  const [problem, setProblem] = useState<PickProblem>();
  const pick = useCallback(async () => {
    Keyboard.dismiss();
    const result = await photoLibrary.pick();
    const {outcome} = result;
    setProblem(
      outcome === 'denied' || outcome === 'failed' ? outcome : undefined,
    );
    if (outcome === 'picked') {
      onPicked(result.uri);
    }
  }, [photoLibrary, onPicked]);
  return {pick, problem};
}
