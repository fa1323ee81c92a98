import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface Spec extends TurboModule {
  getElapsedRealtimeMs(): number;
  getBootCount(): number;
  isInForeground(): boolean;
  setAlarm(elapsedRealtimeMs: number): void;
  cancelAlarm(): void;
  /** Emits the values of `TvSystemEvent`. */
  readonly onSystemEvent: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TvSystem');
