export type PickedFile = { size: number; text(): Promise<string> };

export type FileExchange = {
  /** Offers a JSON file through the system's share sheet. */
  share(name: string, json: string): Promise<void>;
  /** Removes any copy that sharing left on the device. */
  forgetShared(): void;
  /** Resolves to null when the user cancels. */
  pick(): Promise<PickedFile | null>;
};
