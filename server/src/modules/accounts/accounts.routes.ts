import { routes } from '@landau/contract';
import type { DataSource } from 'typeorm';
import { whenDone } from '../../core/http/endpoint';
import { mailJob, type Mailer } from '../../core/mail';
import type { ServerModule } from '../../core/server-module';
import type { AccessTokens } from './access-tokens';
import { codeMailJob } from './code-mail';
import type { Gate } from './gate';
import { PasswordCheck } from './password-check';
import { PasswordService } from './password.service';
import { ProfileService } from './profile.service';
import { SignInService } from './sign-in.service';
import { readUser } from './user.service';

interface Parts {
  db: DataSource;
  gate: Gate;
  accessTokens: AccessTokens;
  mailer: Mailer;
  tokenSecret: string;
}

export function accountsModule({
  db,
  gate,
  accessTokens,
  mailer,
  tokenSecret,
}: Parts): ServerModule {
  const check = new PasswordCheck(db);
  const signIns = new SignInService(db, accessTokens, check);
  const passwords = new PasswordService(db, check, mailer, tokenSecret);
  const profiles = new ProfileService(db, check);
  return {
    endpoints: [
      gate.public(routes.signIn, ({ body }, source) =>
        signIns.signIn(body, source),
      ),
      gate.public(routes.refresh, ({ body }) =>
        signIns.refresh(body.refreshToken),
      ),
      gate.public(routes.signOut, ({ body }) =>
        whenDone(signIns.signOut(body.refreshToken)),
      ),
      gate.public(routes.requestReset, ({ body }, source) =>
        whenDone(passwords.requestReset(body.email, source)),
      ),
      gate.public(routes.confirmReset, ({ body }, source) =>
        whenDone(passwords.confirmReset(body, source)),
      ),
      gate.driver(routes.getMe, (_, caller) => readUser(db.manager, caller.id)),
      gate.driver(routes.updateMe, ({ body }, caller) =>
        profiles.update(caller, body),
      ),
      gate.driver(routes.changePassword, ({ body }, caller) =>
        whenDone(passwords.change(caller, body)),
      ),
      gate.driver(routes.savePhoto, ({ body }, caller) =>
        profiles.savePhoto(caller.id, body.imageBase64),
      ),
      gate.driver(routes.getPhoto, ({ params }, caller) =>
        profiles.readPhoto(caller.id, params.id),
      ),
      gate.driver(routes.saveDeviceToken, ({ body }, caller) =>
        whenDone(signIns.saveDeviceToken(caller, body)),
      ),
    ],
    jobs: [
      codeMailJob.handledBy(request => passwords.mailCode(request)),
      mailJob.handledBy(mail => mailer.send(mail)),
    ],
    prune: () => Promise.all([signIns.prune(), passwords.prune()]),
  };
}
