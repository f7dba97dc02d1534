// A released migration never changes, so its limits are written out instead of imported.
// References are deferred: a transaction may write related rows in any order and is checked at its commit.
export const INITIAL_SCHEMA = `
CREATE TABLE settings (
  id TEXT PRIMARY KEY CHECK (id = 'settings'),
  unit TEXT NOT NULL CHECK (unit IN ('mm', 'sixteenth_in')),
  safetyAccepted INTEGER NOT NULL CHECK (safetyAccepted IN (0, 1)),
  schemaVersion INTEGER NOT NULL,
  lastLocation TEXT NOT NULL,
  lastExportAt TEXT
) STRICT;

CREATE TABLE materials (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (name <> ''),
  kind TEXT NOT NULL CHECK (kind IN ('sheet', 'linear')),
  unit TEXT NOT NULL CHECK (unit IN ('mm', 'sixteenth_in')),
  thickness INTEGER NOT NULL CHECK (thickness BETWEEN 1 AND 100000),
  kerf INTEGER NOT NULL CHECK (kerf BETWEEN 0 AND 50),
  edgeTrim INTEGER NOT NULL CHECK (edgeTrim BETWEEN 0 AND 49999),
  keepSize INTEGER NOT NULL CHECK (keepSize BETWEEN 1 AND 100000),
  hasGrain INTEGER NOT NULL CHECK (hasGrain IN (0, 1)),
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  deletedAt TEXT
) STRICT;

CREATE TRIGGER materials_keep_size_system BEFORE UPDATE ON materials
WHEN NEW.kind <> OLD.kind OR NEW.unit <> OLD.unit
BEGIN SELECT RAISE(ABORT, 'materials.kind and materials.unit are immutable'); END;

CREATE TABLE stock (
  id TEXT PRIMARY KEY,
  materialId TEXT NOT NULL REFERENCES materials (id) DEFERRABLE INITIALLY DEFERRED,
  batchId TEXT NOT NULL,
  length INTEGER NOT NULL CHECK (length BETWEEN 1 AND 100000),
  width INTEGER CHECK (width BETWEEN 1 AND 100000),
  quantity INTEGER NOT NULL CHECK (quantity = 1),
  grain TEXT NOT NULL CHECK (grain IN ('along_length', 'none')),
  origin TEXT NOT NULL CHECK (origin IN ('new', 'offcut')),
  code TEXT,
  parentStockId TEXT REFERENCES stock (id) DEFERRABLE INITIALLY DEFERRED,
  sourceSessionId TEXT REFERENCES sessions (id) DEFERRABLE INITIALLY DEFERRED,
  status TEXT NOT NULL CHECK (status IN ('available', 'reserved', 'consumed')),
  reservedForProjectId TEXT REFERENCES projects (id) DEFERRABLE INITIALLY DEFERRED,
  needsCheck INTEGER NOT NULL CHECK (needsCheck IN (0, 1)),
  location TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  discardedAt TEXT,
  CHECK ((status = 'reserved') = (reservedForProjectId IS NOT NULL)),
  CHECK (discardedAt IS NULL OR status = 'available')
) STRICT;
CREATE INDEX stock_by_material ON stock (materialId, status);
CREATE INDEX stock_by_batch ON stock (batchId);
CREATE INDEX stock_by_parent ON stock (parentStockId);
CREATE INDEX stock_by_session ON stock (sourceSessionId);
CREATE INDEX stock_by_reservation ON stock (reservedForProjectId);

CREATE TABLE projects (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (name <> ''),
  notes TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('sheet', 'linear')),
  materialId TEXT NOT NULL REFERENCES materials (id) DEFERRABLE INITIALLY DEFERRED,
  status TEXT NOT NULL CHECK (status IN ('draft', 'planned', 'cutting', 'paused', 'completed')),
  chosenPlanId TEXT REFERENCES plans (id) DEFERRABLE INITIALLY DEFERRED,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  CHECK ((status = 'draft') = (chosenPlanId IS NULL))
) STRICT;
CREATE INDEX projects_by_material ON projects (materialId);
CREATE INDEX projects_by_plan ON projects (chosenPlanId);

CREATE TABLE parts (
  id TEXT PRIMARY KEY,
  projectId TEXT NOT NULL REFERENCES projects (id) DEFERRABLE INITIALLY DEFERRED,
  label TEXT NOT NULL,
  length INTEGER NOT NULL CHECK (length BETWEEN 1 AND 100000),
  width INTEGER CHECK (width BETWEEN 1 AND 100000),
  quantity INTEGER NOT NULL CHECK (quantity BETWEEN 1 AND 999),
  grainLocked INTEGER NOT NULL CHECK (grainLocked IN (0, 1)),
  sortIndex INTEGER NOT NULL,
  updatedAt TEXT NOT NULL,
  removedAt TEXT,
  searchText TEXT NOT NULL
) STRICT;
CREATE INDEX parts_by_project ON parts (projectId, removedAt, sortIndex, searchText);

CREATE TABLE plans (
  id TEXT PRIMARY KEY,
  projectId TEXT NOT NULL,
  strategy TEXT NOT NULL CHECK (strategy IN ('offcut_first', 'fewer_new', 'easier_cuts')),
  strategies TEXT NOT NULL,
  generationId TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  newStockCount INTEGER NOT NULL CHECK (newStockCount >= 0),
  newStockCountWithoutOffcuts INTEGER,
  offcutCount INTEGER NOT NULL CHECK (offcutCount >= 0),
  utilizationPct REAL NOT NULL CHECK (utilizationPct BETWEEN 0 AND 100),
  cutCount INTEGER NOT NULL CHECK (cutCount >= 0),
  wasteArea INTEGER NOT NULL CHECK (wasteArea >= 0),
  searchEffort INTEGER NOT NULL,
  isNewStockCountOptimal INTEGER NOT NULL CHECK (isNewStockCountOptimal IN (0, 1)),
  stockFingerprint TEXT NOT NULL,
  snapshot TEXT NOT NULL
) STRICT;
CREATE INDEX plans_by_project ON plans (projectId);

CREATE TABLE layouts (
  id TEXT PRIMARY KEY,
  planId TEXT NOT NULL REFERENCES plans (id) DEFERRABLE INITIALLY DEFERRED,
  stockItemId TEXT NOT NULL REFERENCES stock (id) DEFERRABLE INITIALLY DEFERRED,
  "index" INTEGER NOT NULL CHECK ("index" >= 0),
  placements TEXT NOT NULL,
  leftovers TEXT NOT NULL,
  UNIQUE (planId, id)
) STRICT;
CREATE INDEX layouts_by_stock ON layouts (stockItemId);

CREATE TABLE steps (
  id TEXT PRIMARY KEY,
  planId TEXT NOT NULL,
  layoutId TEXT NOT NULL,
  "order" INTEGER NOT NULL CHECK ("order" >= 1),
  type TEXT NOT NULL CHECK (type IN ('trim_start', 'trim_end', 'split')),
  axis TEXT NOT NULL CHECK (axis IN ('x', 'y', 'length')),
  position INTEGER NOT NULL CHECK (position BETWEEN 0 AND 100000),
  piece TEXT NOT NULL,
  description TEXT NOT NULL,
  FOREIGN KEY (planId, layoutId) REFERENCES layouts (planId, id) DEFERRABLE INITIALLY DEFERRED
) STRICT;
CREATE INDEX steps_by_layout ON steps (planId, layoutId);

CREATE TABLE unplaced (
  id TEXT PRIMARY KEY,
  planId TEXT NOT NULL REFERENCES plans (id) DEFERRABLE INITIALLY DEFERRED,
  partId TEXT NOT NULL,
  instance INTEGER NOT NULL CHECK (instance >= 0),
  reason TEXT NOT NULL CHECK (reason IN ('too_large', 'grain_conflict', 'no_stock', 'not_enough_stock'))
) STRICT;
CREATE INDEX unplaced_by_plan ON unplaced (planId);

CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  projectId TEXT NOT NULL,
  projectName TEXT NOT NULL,
  planId TEXT NOT NULL REFERENCES plans (id) DEFERRABLE INITIALLY DEFERRED,
  status TEXT NOT NULL CHECK (status IN ('active', 'paused', 'completed', 'abandoned')),
  currentStep INTEGER NOT NULL CHECK (currentStep >= 1),
  spoiledParts TEXT NOT NULL,
  consumedStockIds TEXT NOT NULL,
  followUpProjectId TEXT,
  startedAt TEXT NOT NULL,
  endedAt TEXT,
  updatedAt TEXT NOT NULL,
  CHECK ((status IN ('active', 'paused')) = (endedAt IS NULL))
) STRICT;
CREATE INDEX sessions_by_project ON sessions (projectId);
CREATE INDEX sessions_by_plan ON sessions (planId);

CREATE TABLE remainders (
  id TEXT PRIMARY KEY,
  sessionId TEXT NOT NULL REFERENCES sessions (id) DEFERRABLE INITIALLY DEFERRED,
  layoutId TEXT NOT NULL REFERENCES layouts (id) DEFERRABLE INITIALLY DEFERRED,
  x INTEGER NOT NULL CHECK (x BETWEEN 0 AND 100000),
  y INTEGER NOT NULL CHECK (y BETWEEN 0 AND 100000),
  length INTEGER NOT NULL CHECK (length BETWEEN 1 AND 100000),
  width INTEGER CHECK (width BETWEEN 1 AND 100000),
  kept INTEGER NOT NULL CHECK (kept = (newStockItemId IS NOT NULL)),
  newStockItemId TEXT UNIQUE REFERENCES stock (id) DEFERRABLE INITIALLY DEFERRED
) STRICT;
CREATE INDEX remainders_by_session ON remainders (sessionId);
CREATE INDEX remainders_by_layout ON remainders (layoutId);

CREATE TABLE audit (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  at TEXT NOT NULL,
  entityType TEXT NOT NULL,
  entityId TEXT NOT NULL,
  action TEXT NOT NULL
    CHECK (action IN ('create', 'update', 'delete', 'step_done', 'step_undo', 'remainder_kept', 'import')),
  detail TEXT NOT NULL,
  searchText TEXT NOT NULL
) STRICT;
CREATE INDEX audit_by_time ON audit (at, sequence, entityType, action, searchText);
CREATE INDEX audit_by_entity ON audit (entityId);

CREATE TRIGGER audit_is_append_only BEFORE UPDATE ON audit
BEGIN SELECT RAISE(ABORT, 'audit rows are immutable'); END;

CREATE TABLE outbox (
  id TEXT PRIMARY KEY,
  message TEXT NOT NULL,
  email TEXT,
  includeDiagnostics INTEGER NOT NULL CHECK (includeDiagnostics IN (0, 1)),
  screenshotUris TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('queued', 'sent', 'failed')),
  attempts INTEGER NOT NULL CHECK (attempts >= 0),
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;
`;
