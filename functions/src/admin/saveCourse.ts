import type { CallableHandler } from '../common/types';
import { enqueueNotification } from '../notifications/enqueueNotification';

export const saveCourse: CallableHandler<'saveCourse'> = async (
  context,
  { courseId, ...course },
) => {
  const { firestore } = context;
  const courseReference = firestore.doc(`courses/${courseId}`);

  await firestore.runTransaction(async transaction => {
    const isNew = !(await transaction.get(courseReference)).exists;
    const batches = await transaction.get(
      firestore.collection('batches').where('courseId', '==', courseId),
    );

    transaction.set(courseReference, course);
    batches.forEach(batch => transaction.update(batch.ref, { courseTitle: course.title }));
    if (isNew && course.active) {
      enqueueNotification(context, transaction, {
        id: `course_added_${courseId}`,
        audience: { type: 'all_students' },
        content: {
          kind: 'course_added',
          refId: courseId,
          title: course.title,
          body: course.description,
        },
      });
    }
  });
};
