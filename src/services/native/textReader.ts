import TextRecognition, {
  TextRecognitionScript,
} from '@react-native-ml-kit/text-recognition';
import {Platform} from 'react-native';
import * as z from 'zod';
import type {TextReader} from '../textReader';
import NativeAfterwant from './specs/NativeAfterwant';

const linesSchema = z.array(z.object({text: z.string(), height: z.number()}));

async function readWithVision(uri: string) {
  if (!NativeAfterwant) {
    throw new Error('The NativeAfterwant module is not registered.');
  }
  return linesSchema.parse(
    JSON.parse(await NativeAfterwant.recognizeText(uri)),
  );
}

async function readWithMlKit(uri: string) {
  // The Chinese model reads Latin text too.
  const {blocks} = await TextRecognition.recognize(
    uri,
    TextRecognitionScript.CHINESE,
  );
  return blocks.flatMap(({lines}) =>
    lines.map(({text, frame}) => ({text, height: frame?.height})),
  );
}

/** ML Kit reports its use to Google, which can be stopped on Android but not on iOS. */
export function createTextReader(): TextReader {
  return {read: Platform.OS === 'ios' ? readWithVision : readWithMlKit};
}
