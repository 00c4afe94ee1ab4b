/** The lengths of stay on offer. */
export const STAY_HOURS = [1, 2, 3];

/** A cafe within this distance is close by. */
export const CLOSE_M = 1000;
/** A nearest match beyond this distance is worth a warning. */
export const FAR_M = 2000;
