-- A resolved report on a member that the deletion of a reported post opened again. It puts the member
-- in the queue, but does not count toward hiding the profile.
ALTER TABLE reports ADD reopened boolean NOT NULL DEFAULT false;
