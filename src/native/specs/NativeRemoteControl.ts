import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

type RemoteKeyEvent = {
  key: 'back' | 'menu' | 'select' | 'other';
  action: 'down' | 'up';
};

export interface Spec extends TurboModule {
  readonly onRemoteKey: CodegenTypes.EventEmitter<RemoteKeyEvent>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('RemoteControl');
