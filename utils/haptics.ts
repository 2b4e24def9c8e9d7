import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

/** A device with no motor, such as a car, rejects. The action has happened all the same. */
const ignore = () => {};

export const feelAction = () => void impactAsync(ImpactFeedbackStyle.Medium).catch(ignore);

export const feelChoice = () => void selectionAsync().catch(ignore);
