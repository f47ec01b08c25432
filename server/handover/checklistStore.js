export const findChecklist = (db, projectId) => {
  const content = db.getValue(
    "SELECT content FROM handoverChecklists WHERE projectId = @projectId",
    { projectId },
  );
  return content && JSON.parse(content);
};

export const upsertChecklist = (db, projectId, checklist) =>
  db.run("REPLACE INTO handoverChecklists (projectId, content) VALUES (@projectId, @content)", {
    projectId,
    content: JSON.stringify(checklist),
  });
