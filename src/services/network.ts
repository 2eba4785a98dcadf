export interface NetworkService {
  isOffline(): Promise<boolean>;
}
