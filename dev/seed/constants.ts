export const COURSE_ID = 'norcet';
/** NORCET Morning: the batch of Asha and Zoya. */
export const MORNING_BATCH_ID = 'norcet-morning';
/** NORCET Evening: the batch of Rohan. */
export const EVENING_BATCH_ID = 'norcet-evening';
