import type { Database, Tables } from "../../database/connection";

type ImportVersion = Tables["import_versions"];

export async function readImportVersions(database: Database): Promise<Map<string, ImportVersion>> {
  const versions = await database
    .selectFrom("import_versions")
    .selectAll()
    .orderBy("name")
    .execute();
  return new Map(versions.map((version) => [version.name, version]));
}

export async function saveImportVersion(
  transaction: Database,
  version: ImportVersion,
): Promise<void> {
  await transaction
    .insertInto("import_versions")
    .values(version)
    .onConflict((conflict) => conflict.column("name").doUpdateSet(version))
    .execute();
}
