const MADE = '2025-07-01T10:00:00.000Z';

const numbered = (prefix, records, usual) =>
  records.map((record, order) => ({
    id: `${prefix}-${order}`,
    order,
    createdAt: MADE,
    updatedAt: MADE,
    ...usual,
    ...record,
  }));

/** A backup from just the fields that a test cares about. Records belong to the first child. */
export function backupOf({
  children = [{}],
  summers = [],
  intentions = [],
  milestones = [],
  settings,
}) {
  const family = numbered('child', children, {
    firstName: 'Maya',
    birthDate: '2020-03-10',
    color: 'coral',
  });
  const childId = family[0].id;
  return {
    schemaVersion: 1,
    exportedAt: '2025-07-10T15:00:00.000Z',
    settings: {
      hemisphere: 'north',
      language: 'system',
      selectedChildId: childId,
      schemaVersion: 1,
      ...settings,
    },
    children: family,
    summers: numbered('summer', summers, { childId, memoryTitle: '', memoryStory: '' }).map(
      ({ photo, ...summer }) => ({
        ...summer,
        photo: photo && { mime: photo.mimeType, data: photo.buffer.toString('base64') },
      }),
    ),
    intentions: numbered('intention', intentions, {
      summerId: 'summer-0',
      done: false,
      fromSuggestion: false,
    }),
    milestones: numbered('milestone', milestones, { childId, note: '' }),
  };
}
