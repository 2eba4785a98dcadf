import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** Stores the snapshot where the widgets read it, and redraws them. */
  writeWidgetSnapshot(json: string): Promise<void>;

  /**
   * Resolves to JSON of `{ text, height }[]` in reading order, with heights in
   * pixels. Only iOS answers; Android reads text through ML Kit and rejects.
   */
  recognizeText(uri: string): Promise<string>;
}

export default TurboModuleRegistry.get<Spec>('NativeAfterwant');
